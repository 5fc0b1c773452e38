import { act, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Keyboard, Text } from 'react-native';
import { Portal } from 'react-native-paper';
import { ModalBackground, ModalPortal } from './ModalPortal';

function renderModals(titles: string[]): ReactNode {
  return (
    <Portal.Host>
      <ModalBackground>
        <Text>Screen</Text>
      </ModalBackground>
      {titles.map((title) => (
        <ModalPortal key={title} title={title} onDismiss={jest.fn()}>
          <Text>{title}</Text>
        </ModalPortal>
      ))}
    </Portal.Host>
  );
}

async function showModals(titles: string[]) {
  await act(async () => screen.rerender(<>{renderModals(titles)}</>));
}

const getReachableTexts = () => screen.getAllByText(/./).map((text) => text.props.children);

beforeEach(() => void render(<>{renderModals([])}</>));
afterEach(() => screen.unmount());

it('lets a screen reader reach only the topmost modal', async () => {
  await showModals(['Sheet', 'Dialog']);
  expect(getReachableTexts()).toEqual(['Dialog']);
});

it('makes the screen reachable again after the last modal', async () => {
  await showModals(['Sheet']);
  await showModals([]);
  expect(getReachableTexts()).toEqual(['Screen']);
});

it('closes the keyboard, which would cover the modal', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await showModals(['Dialog']);
  expect(dismissKeyboard).toHaveBeenCalled();
});
