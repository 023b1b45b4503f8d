import {View} from 'react-native';
import {Footnote} from '../ui/Footnote';
import {SectionHeading} from '../ui/SectionHeading';

/** The label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  action,
  hint,
  error,
  footer,
  isStretched,
  children,
}) {
  return (
    <View style={isStretched && {flex: 1}}>
      {label ? <SectionHeading title={label} action={action} /> : null}
      {children}
      {error ? (
        <Footnote role="alert" color="danger">
          {error}
        </Footnote>
      ) : (
        Boolean(hint) && <Footnote>{hint}</Footnote>
      )}
      {footer}
    </View>
  );
}
