import Config from 'react-native-config';
import {readApiUrl} from './apiUrl';

afterEach(() => {
  globalThis.__DEV__ = true;
});

test('removes surrounding spaces and a trailing slash', () => {
  Config.API_URL = ' https://tallyday.example.com/api/ ';
  expect(readApiUrl()).toBe('https://tallyday.example.com/api');
});

test.each([undefined, '', 'tallyday.example.com', 'https://'])(
  'names the variable and its file when API_URL is %p',
  apiUrl => {
    Config.API_URL = apiUrl;
    expect(readApiUrl).toThrow(/^API_URL must be .* \.env\.phone/);
  },
);

test('accepts HTTP in a debug build only', () => {
  Config.API_URL = 'http://localhost:3000';
  expect(readApiUrl()).toBe('http://localhost:3000');
  globalThis.__DEV__ = false;
  expect(readApiUrl).toThrow('API_URL must use HTTPS in a release build');
});
