import React from 'react';
import { useTranslation } from 'react-i18next';
import Page from './ui/Page';
import StatePanel from './ui/StatePanel';

const CrashPage: React.FC<{ onRestart(): void }> = ({ onRestart }) => {
  const { t } = useTranslation();

  return (
    <Page title={t('common.appName')}>
      <StatePanel
        glyph="alert-circle-outline"
        tone="danger"
        title={t('common.crash.title')}
        body={t('common.crash.body')}
        actions={[{ label: t('common.crash.restart'), onPress: onRestart }]}
      />
    </Page>
  );
};

/** Shows a way back, in place of a blank screen, when drawing throws. */
export default class CrashBoundary extends React.Component<
  React.PropsWithChildren,
  { crashed: boolean }
> {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    return this.state.crashed ? (
      <CrashPage onRestart={() => this.setState({ crashed: false })} />
    ) : (
      this.props.children
    );
  }
}
