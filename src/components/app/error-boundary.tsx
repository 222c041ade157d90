import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';

function CrashFallback({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerClassName="grow justify-center p-5">
      <EmptyState
        illustration="error"
        title={t('common.failureTitles.other')}
        message={t('common.crashMessage')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </ScrollView>
  );
}

interface ErrorBoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown) {
    hideSplashScreen();
    this.props.onError(error);
  }

  private readonly clearError = () => {
    this.setState({ hasError: false });
  };

  override render() {
    return this.state.hasError ? <CrashFallback onRetry={this.clearError} /> : this.props.children;
  }
}
