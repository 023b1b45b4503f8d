import styled, {css} from 'styled-components/native';
import {AppText} from './AppText';
import {Badge} from './Badge';
import {FeatherIcon} from './FeatherIcon';
import {IconTile} from './IconTile';
import {PressTarget} from './PressTarget';
import {StatusLabel} from './StatusLabel';

export const rowLayout = css`
  flex-direction: row;
  align-items: center;
  gap: ${({theme}) => theme.spacing.md}px;
  min-height: ${({theme}) => theme.sizes.row}px;
  padding: 10px 14px;
  background-color: ${({theme}) => theme.colors.surface};
`;

const StaticContainer = styled.View`
  ${rowLayout}
`;

const PressableContainer = styled(PressTarget)`
  ${rowLayout}
`;

const Body = styled.View`
  flex: 1;
`;

const Badges = styled.View`
  flex-flow: row wrap;
  gap: ${({theme}) => theme.spacing.xs}px;
  margin-top: 3px;
`;

const Summary = styled.View`
  align-items: flex-end;
  max-width: 45%;
`;

/**
 * `status` and each of `badges` are `{label, tone}`. A pressable row shows a
 * chevron unless `hasChevron` is false. A `titleLineCount` of 0 is unlimited.
 * Other props go to the container.
 */
export function ListRow({
  title,
  titleColor,
  titleLineCount = 3,
  subtitle,
  subtitleLineCount,
  badges,
  icon,
  iconTone,
  leading,
  value,
  status,
  trailing,
  onPress,
  hasChevron = Boolean(onPress),
  ...containerProps
}) {
  const Container = onPress ? PressableContainer : StaticContainer;
  return (
    <Container {...containerProps} {...(onPress && {onPress: () => onPress()})}>
      {icon ? <IconTile icon={icon} tone={iconTone} /> : leading}
      <Body>
        <AppText
          variant="strong"
          color={titleColor}
          numberOfLines={titleLineCount}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="detail" numberOfLines={subtitleLineCount}>
            {subtitle}
          </AppText>
        ) : null}
        {badges?.length > 0 && (
          <Badges>
            {badges.map(badge => (
              <Badge key={badge.label} label={badge.label} tone={badge.tone} />
            ))}
          </Badges>
        )}
      </Body>
      {(value != null || status) && (
        <Summary>
          {value != null && (
            <AppText variant="strong" align="right">
              {value}
            </AppText>
          )}
          {status && <StatusLabel label={status.label} tone={status.tone} />}
        </Summary>
      )}
      {trailing}
      {hasChevron && <FeatherIcon name="chevron-right" color="tertiary" />}
    </Container>
  );
}
