import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { configureStore } from '@reduxjs/toolkit';
import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { Provider, useSelector } from 'react-redux';
import { ScreenStoreProvider } from './ScreenStoreProvider';

const Stack = createNativeStackNavigator();
const navigationRef = createNavigationContainerRef();

function StatusScreen({ route }) {
  return <Text testID={route.name}>{useSelector(({ status }) => status)}</Text>;
}

function getStatusText(screenName) {
  return screen.getByTestId(screenName, { includeHiddenElements: true });
}

jest.useFakeTimers();

beforeEach(() => {
  const store = configureStore({
    reducer: { status: (status = 'safe', action) => action.status ?? status },
  });
  render(
    <Provider store={store}>
      <NavigationContainer ref={navigationRef}>
        <Stack.Navigator
          screenLayout={({ children }) => <ScreenStoreProvider>{children}</ScreenStoreProvider>}
        >
          <Stack.Screen name="Unfocused" component={StatusScreen} />
          <Stack.Screen name="Focused" component={StatusScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </Provider>,
  );
  act(() => navigationRef.navigate('Focused'));
  act(() => void store.dispatch({ type: 'setStatus', status: 'unsafe' }));
});

it('updates the focused screen at once and an unfocused screen after 250 ms', () => {
  expect(getStatusText('Focused')).toHaveTextContent('unsafe');
  expect(getStatusText('Unfocused')).toHaveTextContent('safe');

  act(() => jest.advanceTimersByTime(250));

  expect(getStatusText('Unfocused')).toHaveTextContent('unsafe');
});

it('updates an unfocused screen as it gains focus, without the timer', () => {
  act(() => navigationRef.goBack());

  expect(getStatusText('Unfocused')).toHaveTextContent('unsafe');
});
