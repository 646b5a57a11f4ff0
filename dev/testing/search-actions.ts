import { fireEvent, screen } from '@testing-library/react-native';

/** Opens the Search tab and types `text`. */
export async function searchFor(text: string): Promise<void> {
  fireEvent.press(screen.getByRole('tab', { name: 'Search' }));
  fireEvent.changeText(await screen.findByRole('searchbox'), text);
}

/** Opens the detail screen of the first result named `name`. */
export async function openResult(name: string, side = 'Residential'): Promise<void> {
  await searchFor(name);
  fireEvent.press(screen.getByRole('tab', { name: side }));
  fireEvent.press(await screen.findByText(name));
  await screen.findByRole('heading', { name });
}
