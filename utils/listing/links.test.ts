import { toMapUrl, toWebsiteUrl } from './links';

const address = { street: '18 Alder Lane #2', city: 'Monsey', postal: '10952' };

test.each([
  ['https://goldencrust.example/menu?day=6', 'https://goldencrust.example/menu?day=6'],
  ['HTTP://goldencrust.example', 'http://goldencrust.example'],
  [' www.goldencrust.example ', 'https://www.goldencrust.example'],
  ['goldencrust.example:8443/', 'https://goldencrust.example:8443/'],
  ['מאפייה.example', 'https://מאפייה.example'],
])('the website "%s" opens as %s', (website, expectedUrl) => {
  expect(toWebsiteUrl(website)).toBe(expectedUrl);
});

test.each([
  'javascript:alert(1)',
  'tel:5550126',
  'intent://scan/#Intent;end',
  'ftp://goldencrust.example',
  'https://bank.example@other.example',
  'ask in the shop',
  '',
])('the website "%s" does not open', (website) => {
  expect(toWebsiteUrl(website)).toBeNull();
});

test('a map link prefers the coordinates', () => {
  expect(toMapUrl({ ...address, lat: 51.5, lng: 0 }, 'Bakery')).toBe('geo:51.5,0?q=51.5,0(Bakery)');
});

test('a map link escapes the label', () => {
  expect(toMapUrl({ ...address, lat: 1, lng: 2 }, 'A&B (old)')).toBe(
    'geo:1,2?q=1,2(A%26B%20%28old%29)',
  );
});

test('a map link without coordinates searches for the address', () => {
  expect(toMapUrl(address, 'Home')).toBe('geo:0,0?q=18%20Alder%20Lane%20%232%2C%20Monsey%2010952');
});

test('a hidden address has no map link', () => {
  expect(toMapUrl({ ...address, street: '' }, 'Home')).toBeNull();
});
