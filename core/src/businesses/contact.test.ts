import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getPhoneUrl, getWebsiteUrl } from './contact.ts';

test.each([
  ['example.com', 'https://example.com'],
  [' WWW.Example.com/Dive?a=B ', 'https://www.example.com/Dive?a=B'],
  ['HTTP://example.com:8080', 'http://example.com:8080'],
  ['plongée.example', 'https://plongée.example'],
  ['javascript:alert(1)', null],
  ['ftp://example.com', null],
  ['shotline://settings', null],
  ['info@example.com', null],
  ['our website', null],
])('getWebsiteUrl(%j) is %j', (text, expectedUrl) => {
  expect(getWebsiteUrl(text)).toBe(expectedUrl);
});

test.each([
  ['2123 4567', 'MT', 'tel:+35621234567'],
  ['(020) 7946-0100', 'GB', 'tel:+442079460100'],
  ['+44 (0)20 7946 0100', 'EG', 'tel:+442079460100'],
  ['0044 20.7946.0100', 'MT', 'tel:+442079460100'],
  ['112', 'MT', null],
  ['ask at the bar', 'MT', null],
  ['2123 4567', '', null],
])('getPhoneUrl(%j, %j) is %j', (text, countryCode, expectedUrl) => {
  expect(getPhoneUrl(text, countryCode)).toBe(expectedUrl);
});

test('only tel, http and https URLs result from any text', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.webUrl(), fc.nat().map(String)), (text) => {
      expect(getWebsiteUrl(text) ?? 'https://').toMatch(/^https?:\/\//);
      expect(getPhoneUrl(text, 'MT') ?? 'tel:+1').toMatch(/^tel:\+\d+$/);
    }),
  );
});
