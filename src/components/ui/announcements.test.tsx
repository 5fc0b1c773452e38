import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { LiveText } from './LiveText';
import { ErrorText } from './Notice';

const getAnnouncements = () => jest.mocked(AccessibilityInfo).announceForAccessibility.mock.calls.flat();

afterEach(() => {
  screen.unmount();
  jest.clearAllMocks();
});

it('announces an error', () => {
  render(<ErrorText message="Too long" />);
  expect(getAnnouncements()).toEqual(['Too long']);
});

it('announces each change of a live text, but not its first value', () => {
  render(<LiveText>1 role</LiveText>);
  screen.rerender(<LiveText>2 roles</LiveText>);
  screen.rerender(<LiveText>1 role</LiveText>);
  expect(getAnnouncements()).toEqual(['2 roles', '1 role']);
});
