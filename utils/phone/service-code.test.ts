import { classifyDialString, isServiceCode } from './service-code';

test.each([
  ['*#*#4636#*#*', { type: 'specialCode', code: '4636' }],
  ['**04*1111*2222*2222#', { type: 'simPinCode' }],
  ['*100#', { type: 'call' }],
  ['911', { type: 'call' }],
])('classifies %s', (dialString, expectedAction) => {
  expect(classifyDialString(dialString)).toEqual(expectedAction);
});

test.each(['*100#', '*727185550155'])('%s is a service code', (number) => {
  expect(isServiceCode(number)).toBe(true);
});

test.each(['*2700', '*677185550157', '911'])('%s is not a service code', (number) => {
  expect(isServiceCode(number)).toBe(false);
});
