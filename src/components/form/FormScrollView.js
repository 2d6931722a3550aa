import { spacing } from '@redlane/common/theme';
import { createContext, useContext, useRef } from 'react';
import { FormProvider } from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useFocusedFieldInView } from './useFocusedFieldInView';

const RevealFieldContext = createContext(null);
const FocusedFieldContext = createContext(null);

/** Returns the function that scrolls a field's view into sight. */
export function useRevealField() {
  return useContext(RevealFieldContext);
}

/** Returns the function to call with the view of the field that gains the focus or grows, and with null when it loses it. */
export function useSetFocusedField() {
  return useContext(FocusedFieldContext);
}

/** Gives the fields inside it their `form`, and scrolls to the first invalid one. */
export function FormScrollView({ form, contentStyle, children }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);

  const { setFocusedField, ...scrollHandlers } = useFocusedFieldInView(scrollViewRef, contentRef);

  function revealField(fieldView) {
    fieldView.measureLayout(contentRef.current, (_, top) => {
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - spacing.xxl) });
    });
  }

  return (
    <FormProvider {...form}>
      <RevealFieldContext value={revealField}>
        <ScrollView
          ref={scrollViewRef}
          contentContainerStyle={styles.container}
          keyboardShouldPersistTaps="handled"
          {...scrollHandlers}
        >
          <View ref={contentRef} collapsable={false} style={[styles.content, contentStyle]}>
            <FocusedFieldContext value={setFocusedField}>{children}</FocusedFieldContext>
          </View>
        </ScrollView>
      </RevealFieldContext>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
});
