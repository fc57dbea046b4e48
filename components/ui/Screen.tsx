import type { ReactNode } from 'react';
import { FlatList, ScrollView, StyleSheet, View, type FlatListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { KeyboardAvoider } from './KeyboardAvoider';
import { Column } from './Layout';
import { ScreenTitle, type ScreenTitleProps } from './ScreenTitle';

interface FrameProps {
  /** Drawn behind the content. */
  background?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

type ScreenProps = FrameProps & ScreenTitleProps;

/** A scrolling page. A child with `flexGrow: 1`, such as a map, takes the remaining height. */
export function Screen({ background, footer, children, ...titleProps }: ScreenProps) {
  return (
    <ScreenFrame background={background} footer={footer}>
      <ScrollView
        // Lets a hardware keyboard scroll a page that has no controls.
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.column, styles.content]}
      >
        <ScreenTitle {...titleProps} />
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

interface ListScreenProps<Item>
  extends ScreenTitleProps, Omit<FlatListProps<Item>, 'ListHeaderComponent'> {
  /** Scrolls with the list, below the title. */
  header?: ReactNode;
  footer?: ReactNode;
}

/** A page whose body is a virtualized list. */
export function ListScreen<Item>({
  title,
  subtitle,
  titleAction,
  header,
  footer,
  ...listProps
}: ListScreenProps<Item>) {
  return (
    <ScreenFrame footer={footer}>
      <FlatList
        keyboardShouldPersistTaps="handled"
        initialNumToRender={6}
        windowSize={5}
        contentContainerStyle={[styles.column, styles.content, styles.listContent]}
        ItemSeparatorComponent={RowSeparator}
        ListHeaderComponentStyle={styles.listHeader}
        ListFooterComponentStyle={styles.listFooter}
        ListHeaderComponent={
          <Column gap="md">
            <ScreenTitle title={title} subtitle={subtitle} titleAction={titleAction} />
            {header}
          </Column>
        }
        {...listProps}
      />
    </ScreenFrame>
  );
}

function RowSeparator() {
  return <View style={styles.separator} />;
}

function ScreenFrame({ background, footer, children }: FrameProps) {
  const { colors } = useTheme();
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <Column
      fill
      style={{
        backgroundColor: colors.page,
        paddingBottom: bottom,
        paddingLeft: left,
        paddingRight: right,
      }}
    >
      {background}
      <KeyboardAvoider>
        {children}
        {footer ? <View style={[styles.column, styles.footer]}>{footer}</View> : null}
      </KeyboardAvoider>
    </Column>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  // FlatList leaves `gap` out of its row height estimate, and then mounts far too many rows.
  listContent: { gap: 0 },
  listHeader: { marginBottom: spacing.md },
  listFooter: { marginTop: spacing.md },
  separator: { height: spacing.md },
  footer: { gap: spacing.sm, paddingVertical: spacing.md },
});
