import { cleanText } from './cleanText';

test('removes a terminal colour code with its escape character', () => {
  expect(cleanText('\u001B[1;32mRice\u001B[0m [5m]')).toBe('Rice [5m]');
});
