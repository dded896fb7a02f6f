import { act, fireEvent, screen } from 'expo-router/testing-library';

/** Presses a control and waits for the work that the press starts. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

/** Types into the labelled fields and presses Save. */
export async function submitFields(textByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textByLabel)) {
    const field = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(field, text));
  }
  await pressControl('Save');
}
