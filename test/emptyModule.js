// Replaces global.css in Jest; test/setup.js registers its compiled styles.
