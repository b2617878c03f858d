import { use, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SPACE } from '@/constants/tokens';

import { FormScrollContext, type FieldView } from './form-scroll';
import { Refusal } from './refusal';
import { Text } from './text';

export interface FieldProps {
  label: string;
  hint?: string;
  problem?: string;
  style?: StyleProp<ViewStyle>;
}

interface Props extends FieldProps {
  children: ReactNode;
  /** Whether the grower is typing in it. */
  typing?: boolean;
}

/** A control with its label above it, and its problem or hint below. */
export function Field({ label, hint, problem, typing = false, style, children }: Props): ReactElement {
  const view = useRef<FieldView>(null);
  const form = use(FormScrollContext);

  useEffect(() => {
    if (!typing) return undefined;
    form?.follow(view.current);
    return () => form?.follow(null);
  }, [form, typing]);

  useEffect(() => {
    if (problem !== undefined && view.current) form?.showProblem(view.current);
  }, [form, problem]);

  return (
    <View ref={view} collapsable={false} style={[styles.field, style]}>
      <Text variant="label">{label}</Text>
      {children}
      {/* Keyed, so that it is announced again at each refused save. */}
      {problem !== undefined && <Refusal key={form?.refusals}>{problem}</Refusal>}
      {problem === undefined && hint !== undefined && (
        <Text variant="detail" tone="inkMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.hair / 2 },
});
