import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {useEffect, useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {SheetUnderlay} from '@components/sheets/SheetLayers';
import {WindowInsetsProvider} from '@components/sheets/WindowInsets';
import {ThemeProvider} from '@theme/index';
import {applyLanguage, i18n} from '@translations/index';
import {useServices} from './ServicesProvider';
import ToastProvider from './ToastProvider';

/**
 * Everything that components need, below `ServicesProvider`. Sheets render
 * here, so their content sees only the contexts that are above this component.
 *
 * @param {object} props
 * @param {import('react-native-safe-area-context').Metrics} [props.initialMetrics]
 * @param {import('react').ReactNode} props.children
 */
const UiProviders = ({initialMetrics = initialWindowMetrics, children}) => {
  const {appLifecycle, keyValueStorage, locale, logger} = useServices();

  // An initializer, unlike an effect, runs before the children first render.
  useState(() => applyLanguage(locale.getLanguageTags()));

  // Android keeps the process alive when the user changes the language.
  useEffect(
    () => appLifecycle.subscribe(() => applyLanguage(locale.getLanguageTags())),
    [appLifecycle, locale],
  );

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialMetrics}>
        <I18nextProvider i18n={i18n}>
          <ThemeProvider storage={keyValueStorage} logger={logger}>
            <ToastProvider>
              {/* An open sheet hides its siblings from screen readers; the toast is not one. */}
              <View style={styles.content}>
                <WindowInsetsProvider>
                  <BottomSheetModalProvider>
                    <SheetUnderlay>{children}</SheetUnderlay>
                  </BottomSheetModalProvider>
                </WindowInsetsProvider>
              </View>
            </ToastProvider>
          </ThemeProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({content: {flex: 1}});

export default UiProviders;
