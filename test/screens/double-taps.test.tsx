import { SwitchRow, Touchable } from '@fettle/mobile/components/ui/index.ts';
import { ToastContext, ToastController } from '@fettle/mobile/providers/toast-context.ts';
import { expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { pressAsSecondTap, pressButton, renderApp, typeText } from './support/app.tsx';

jest.useFakeTimers();

async function renderControls() {
  const handlers = { onSave: jest.fn(), onStep: jest.fn(), onSwitch: jest.fn() };
  await render(
    <ToastContext value={new ToastController()}>
      <Touchable aria-label="Save" onPress={handlers.onSave}>
        {null}
      </Touchable>
      <Touchable aria-label="Step" isRepeatable onPress={handlers.onStep}>
        {null}
      </Touchable>
      <SwitchRow title="Share" value={false} onChange={handlers.onSwitch} />
    </ToastContext>,
  );
  return handlers;
}

test('a stepper ignores the second tap of a double tap on another control', async () => {
  const { onStep } = await renderControls();

  await pressButton('Save');
  await pressAsSecondTap('Step');

  expect(onStep).not.toHaveBeenCalled();
});

test('the control that replaces a stepper ignores the last tap of a series', async () => {
  const { onSave } = await renderControls();

  await pressButton('Step');
  await pressAsSecondTap('Step');
  await pressAsSecondTap('Save');

  expect(onSave).not.toHaveBeenCalled();
});

test.each([
  [200, 0],
  [1000, 1],
])('a switch touched %d ms after a tap changes %d times', async (intervalMs, expectedCount) => {
  const { onSwitch } = await renderControls();
  const toggle = screen.getByLabelText('Share');

  await fireEvent.press(screen.getByLabelText('Save'), { timeStamp: 0 });
  await fireEvent(toggle, 'touchStart', {
    timeStamp: intervalMs,
    nativeEvent: { pageX: 0, pageY: 0 },
  });
  await fireEvent(toggle, 'valueChange', true);

  expect(onSwitch).toHaveBeenCalledTimes(expectedCount);
});

test('a double tap that closes a screen does not change the tab', async () => {
  await renderApp('/settings/body');
  await typeText('Weight', '71');

  await pressButton('Save');
  await pressAsSecondTap(/^Nutrition/);

  expect(screen.getByRole('button', { name: /^Workout, tab/ })).toBeSelected();
});
