import Constants from 'expo-constants';

import { resolveApiUrl } from '../../src/device/apiUrl';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

afterEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
  Constants.expoConfig = {};
});

describe('resolveApiUrl', () => {
  it('uses the configured address', () => {
    process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com/';

    expect(resolveApiUrl()).toBe('https://api.example.com');
  });

  it('derives the URL from the bundler’s host', () => {
    Constants.expoConfig = { hostUri: '192.168.1.20:8081' };

    expect(resolveApiUrl()).toBe('http://192.168.1.20:8000');
  });

  it('names the missing setting in a standalone build', () => {
    expect(resolveApiUrl).toThrow('EXPO_PUBLIC_API_URL is required');
  });
});
