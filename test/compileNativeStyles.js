const { execFile } = require('node:child_process');
const { mkdir, writeFile } = require('node:fs/promises');
const { promisify } = require('node:util');
const {
  cssToReactNativeRuntimeOptions,
} = require('nativewind/dist/metro/common');
const {
  cssToReactNativeRuntime,
} = require('react-native-css-interop/dist/css-to-rn');

const OUTPUT_DIRECTORY = 'build/styles';
const CLASS_SELECTOR_PATTERN = /^\s*\.((?:\\2c |\\.|[\w-])+)/gm;

async function compileCss(platform) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [
      require.resolve('tailwindcss/lib/cli.js'),
      '--input',
      'global.css',
      '--no-autoprefixer',
    ],
    { env: { ...process.env, NATIVEWIND_OS: platform } },
  );
  return stdout;
}

function writeJson(name, value) {
  return writeFile(`${OUTPUT_DIRECTORY}/${name}.json`, JSON.stringify(value));
}

async function writeWebClassNames() {
  const css = await compileCss('web');
  const classNames = [...css.matchAll(CLASS_SELECTOR_PATTERN)].map(match =>
    match[1].replaceAll('\\2c ', ',').replaceAll('\\', ''),
  );
  await writeJson('webClassNames', classNames);
}

async function writeNativeStyles(platform) {
  const styleData = cssToReactNativeRuntime(await compileCss(platform), {
    ...cssToReactNativeRuntimeOptions,
    inlineRem: 16,
  });
  await writeJson(platform, styleData);
}

/** Compiles global.css for each platform with the compiler and options that Metro uses. */
module.exports = async function compileNativeStyles() {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await Promise.all([
    writeWebClassNames(),
    writeNativeStyles('ios'),
    writeNativeStyles('android'),
  ]);
};
