import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { StyleSheet } from 'react-native';
import { COLUMN_WIDTH } from '../styles/tokens';
import QueryList from './query/QueryList';
import RefreshButton from './query/RefreshButton';
import Page from './ui/Page';

type DetailPageProps<Item> = React.ComponentProps<typeof QueryList<Item>> & {
  title: string;
  /** Buttons beside Refresh. */
  actions?: React.ReactNode;
};

/** A detail screen that is one list under a header, centred on a wide screen. */
function DetailPage<Item>({ title, actions, ...list }: DetailPageProps<Item>) {
  const navigation = useNavigation();

  return (
    <Page
      narrow
      title={title}
      onBack={navigation.goBack}
      actions={
        <>
          {actions}
          <RefreshButton result={list.result} />
        </>
      }
    >
      <QueryList {...list} contentContainerStyle={styles.column} />
    </Page>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', width: '100%', maxWidth: COLUMN_WIDTH },
});

export default DetailPage;
