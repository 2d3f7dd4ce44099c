import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ThemeProvider } from '@/components/theme/theme-provider';
import { ServicesContext } from '@/hooks/use-services';
import { StoresContext } from '@/hooks/use-stores';

import { AppContent } from './app-content';
import { ErrorBoundary } from './error-boundary';
import { GestureRoot } from './gesture-root';
import { LocaleProvider } from './locale-provider';
import type { Runtime } from './start-runtime';

export function AppRoot({ runtime }: { runtime: Runtime }): ReactNode {
  return (
    <GestureRoot>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={runtime.services}>
          <StoresContext value={runtime.stores}>
            <QueryClientProvider client={runtime.queryClient}>
              <I18nextProvider i18n={runtime.i18n}>
                <LocaleProvider>
                  <ThemeProvider>
                    <ErrorBoundary>
                      <AppContent runtime={runtime} />
                    </ErrorBoundary>
                  </ThemeProvider>
                </LocaleProvider>
              </I18nextProvider>
            </QueryClientProvider>
          </StoresContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
