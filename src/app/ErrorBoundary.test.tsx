import { render, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ErrorBoundary } from './ErrorBoundary';

test('renders its children again on Retry after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const Child = jest.fn(() => {
    throw new Error('render failed');
  });
  await render(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );
  Child.mockImplementation(() => <Text>Content</Text>);

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Content')).toBeOnTheScreen();
});
