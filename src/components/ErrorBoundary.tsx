import { useQueryClient } from '@tanstack/react-query';
import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';

import { reportError } from '../api/errorReports';
import { ServicesContext } from '../context/ServicesContext';
import type { Services } from '../services/types';
import { useTheme } from '../theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ScrollContent } from './Screen';

/** Replaces the app with a recovery screen when rendering fails, and reports the error. */
export class ErrorBoundary extends Component<
  { children: ReactNode },
  { hasFailed: boolean }
> {
  static contextType = ServicesContext;

  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch(error: unknown) {
    reportError(this.context as Services, error);
  }

  render() {
    return this.state.hasFailed ? (
      <RecoveryScreen onRestart={() => this.setState({ hasFailed: false })} />
    ) : (
      this.props.children
    );
  }
}

function RecoveryScreen({ onRestart }: { onRestart(): void }) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const queryClient = useQueryClient();

  function restart() {
    // Cached data may be the cause, and would fail again.
    queryClient.clear();
    onRestart();
  }

  return (
    <ScrollContent style={{ backgroundColor: colors.page }}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <EmptyState
        icon="wrench-outline"
        title={t('settings:recovery.title')}
        message={t('settings:recovery.body')}
      >
        <Button label={t('settings:recovery.restart')} onPress={restart} />
      </EmptyState>
    </ScrollContent>
  );
}
