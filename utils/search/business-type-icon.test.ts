import { getBusinessTypeIcon } from './business-type-icon';

test.each([
  ['Kosher Bakeries', 'cafe-outline'],
  ['בית מרקחת', 'medkit-outline'],
  ['גמ"ח', 'heart-outline'],
  ['Students', 'storefront-outline'],
])('the icon of %s is %s', (businessType, expectedIcon) => {
  expect(getBusinessTypeIcon(businessType)).toBe(expectedIcon);
});
