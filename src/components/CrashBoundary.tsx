import React from 'react';
import { useTranslation } from 'react-i18next';
import { traceOf } from '../utils/failure';
import CopyTraceButton from './CopyTraceButton';
import Button from './ui/Button';
import MessagePage from './ui/MessagePage';

interface CrashPageProps {
  trace?: string;
  onRestart(): void;
}

/** For a bug in the app. It offers no reset, because nothing is wrong with what is stored. */
export const CrashPage: React.FC<CrashPageProps> = ({ trace, onRestart }) => {
  const { t } = useTranslation();

  return (
    <MessagePage
      glyph="alert-circle-outline"
      tone="danger"
      title={t('common.crash.title')}
      body={t('common.crash.body')}
    >
      <Button
        look="filled"
        label={t('common.crash.restart')}
        onPress={onRestart}
      />
      <CopyTraceButton trace={trace} />
    </MessagePage>
  );
};

/** Logs an error that drawing throws, and shows a way back in place of a blank screen. */
export default class CrashBoundary extends React.Component<
  React.PropsWithChildren<{ onCrash(trace: string): void }>,
  { trace?: string }
> {
  state = { trace: undefined };

  static getDerivedStateFromError(error: unknown) {
    return { trace: traceOf(error) };
  }

  componentDidCatch(error: unknown) {
    this.props.onCrash(traceOf(error));
  }

  render() {
    return this.state.trace ? (
      <CrashPage
        trace={this.state.trace}
        onRestart={() => this.setState({ trace: undefined })}
      />
    ) : (
      this.props.children
    );
  }
}
