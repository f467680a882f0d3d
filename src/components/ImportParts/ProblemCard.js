import { useTranslation } from 'react-i18next';
import { AppText } from '../AppText/AppText.js';
import { TextButton } from '../Button/TextButton.js';
import { Card } from '../Card/Card.js';
import { IconTile } from '../Icon/IconTile.js';
import { Column, Row } from '../Layout/Layout.js';
import { styles } from './styles.js';

/** A problem without words of its own gets its field's name and the editor's error. */
function describeProblem(t, { field, code, text }) {
  const keys = [
    `imports.fieldProblems.${field}.${code}`,
    `imports.problems.${code}`,
    'imports.problems.other',
  ];
  return t(keys, {
    text,
    field: t(`imports.fields.${field}`),
    error: t([`errors.${code}`, 'errors.invalid']),
  });
}

/** An invalid row with its causes. `children` are further actions. */
export function ProblemCard({ title, problems, onFix, children }) {
  const { t } = useTranslation();
  const [{ field, code }] = problems;
  const fixLabel = t([`imports.fixes.${code}`, `imports.fixes.${field}`, 'imports.fixes.other']);
  return (
    <Card style={styles.problemCard}>
      <Row gap="md" align="flex-start">
        <IconTile name="alert-circle-outline" tone="error" />
        <Column isFlexible>
          <AppText variant="row" numberOfLines={2}>
            {title}
          </AppText>
          {problems.map((problem, index) => (
            <AppText key={index} variant="caption" color="textMuted" numberOfLines={4}>
              {describeProblem(t, problem)}
            </AppText>
          ))}
          <Row canWrap justify="space-between">
            <TextButton label={fixLabel} onPress={onFix} />
            {children}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
