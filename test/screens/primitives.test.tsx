import { Overlay } from '@fettle/mobile/components/ui/Overlay.tsx';
import { Text } from '@fettle/mobile/components/ui/Text.tsx';
import { FieldFrame } from '@fettle/mobile/components/ui/TextInput.tsx';
import { expect, jest, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';

const overlayProps = { label: 'Overlay', onClose: jest.fn() };

function countModals() {
  return screen.container.queryAll((element) => element.type === 'Modal').length;
}

test.each(['sheet', 'dialog'] as const)(
  'a %s inside a sheet is a second modal only on Android',
  async (type) => {
    await render(
      <Overlay {...overlayProps} type="sheet">
        <Overlay {...overlayProps} type={type}>
          {null}
        </Overlay>
      </Overlay>,
    );

    expect(countModals()).toBe(Platform.select({ ios: 1, android: 2 }));
  },
);

test('a dialog beside a sheet is a second modal only on Android', async () => {
  await render(
    <>
      <Overlay {...overlayProps} type="sheet">
        {null}
      </Overlay>
      <Overlay {...overlayProps} type="dialog">
        {null}
      </Overlay>
    </>,
  );

  expect(countModals()).toBe(Platform.select({ ios: 1, android: 2 }));
});

test('nested text inherits the line height', async () => {
  await render(
    <Text variant="figure">
      60<Text variant="caption">kg</Text>
    </Text>,
  );

  expect(StyleSheet.flatten(screen.getByText('kg').props.style)).not.toHaveProperty('lineHeight');
});

test('a field error is announced only on iOS, which has no live regions', async () => {
  await render(
    <FieldFrame label="Reps" error="Enter 1 to 10">
      {null}
    </FieldFrame>,
  );

  const { calls } = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock;
  expect(calls.map(([text]) => text)).toEqual(Platform.OS === 'ios' ? ['Reps: Enter 1 to 10'] : []);
});
