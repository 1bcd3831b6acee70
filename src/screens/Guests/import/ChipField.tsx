import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FieldFrame, type FieldFrameProps } from '../../../components/form/FieldFrame';
import { Row } from '../../../components/Layout';

/** A labelled group of `Chip`s that are not a single choice. */
export function ChipField({
  children,
  ...frameProps
}: PropsWithChildren<FieldFrameProps>): ReactElement {
  return (
    <FieldFrame {...frameProps}>
      <Row isWrapping role="group" aria-label={frameProps.label} style={styles.chips}>
        {children}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
