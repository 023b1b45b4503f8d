import {Children, Fragment} from 'react';
import {View} from 'react-native';
import {Card} from './Card';
import {Footnote} from './Footnote';
import {Hairline} from './Hairline';
import {SectionHeading} from './SectionHeading';

/** A card of rows with hairlines between them. With no rows it renders nothing. */
export function ListSection({title, action, footnote, children}) {
  const rows = Children.toArray(children).filter(Boolean);
  if (rows.length === 0) {
    return null;
  }
  return (
    <View>
      {title ? <SectionHeading title={title} action={action} /> : null}
      <Card>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Hairline />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote ? <Footnote>{footnote}</Footnote> : null}
    </View>
  );
}
