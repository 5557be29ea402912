import { Fragment, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Flex';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { HeaderProps } from './headerProps';

export function WideHeader({
  title,
  caption,
  leading,
  breadcrumbs,
  actions = [],
  wideAccessory,
}: HeaderProps): ReactNode {
  return (
    <Row gap="md" isWrapping style={styles.header}>
      <Column style={styles.heading}>
        {breadcrumbs && (
          <Row role="navigation" aria-label="Breadcrumb" style={styles.breadcrumbs}>
            {breadcrumbs.map(({ label, to }, index) => (
              <Fragment key={to.screen}>
                {index > 0 && (
                  <Text aria-hidden tone="neutral">
                    /
                  </Text>
                )}
                <Touchable
                  to={to}
                  shouldPop={leading === 'close' || Platform.OS !== 'web'}
                  style={styles.breadcrumb}
                >
                  <Text variant="label" tone="primary" numberOfLines={1}>
                    {label}
                  </Text>
                </Touchable>
              </Fragment>
            ))}
          </Row>
        )}
        <Text variant="display" headingLevel={1} numberOfLines={2}>
          {title}
        </Text>
        {!breadcrumbs && caption !== undefined && (
          <Text variant="detail" tone="neutral" numberOfLines={1}>
            {caption}
          </Text>
        )}
      </Column>
      <Row gap="sm" isWrapping>
        {wideAccessory}
        {actions.map((action) => (
          <Button key={action.label} variant="outlined" {...action} />
        ))}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.xl, paddingBottom: SPACING.md },
  heading: { flexGrow: 1, flexShrink: 1, flexBasis: 240 },
  breadcrumbs: { marginLeft: -SPACING.xs },
  breadcrumb: {
    maxWidth: '42%',
    minHeight: 24,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.sm,
  },
});
