import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the control, presses it, and renders what follows without waiting for I/O. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
  });
}
