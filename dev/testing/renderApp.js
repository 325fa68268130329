import { act, fireEvent, render, screen } from '@testing-library/react-native';

import App from '../../App';
import { createTestServices, flushTasks } from './createTestServices';

/** Runs `action`, then lets the database, the scheduler and React finish their work. */
export async function performAction(action) {
  await act(async () => {
    action?.();
    await flushTasks();
  });
  await act(flushTasks);
}

export async function renderWithServices(services) {
  render(<App services={services} />);
  await performAction();
  return services;
}

/** Renders the whole app on `createTestServices(input, options)` and returns those services. */
export async function renderApp(input, options) {
  return renderWithServices(await createTestServices(input, options));
}

export function pressControl(role, name) {
  return performAction(() => fireEvent.press(screen.getByRole(role, { name })));
}

export async function pressButtons(...names) {
  for (const name of names) await pressControl('button', name);
}

export function typeText(label, text) {
  return performAction(() => fireEvent.changeText(screen.getByLabelText(label), text));
}
