import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TemplateOption } from './components/TemplateOption';
import { TemplatePreview } from './components/TemplatePreview';
import { useActions } from '../../application/PlannerContext';
import { Button } from '../../components/common/Button';
import { ModalScreen } from '../../components/layout/ModalScreen';
import { useEditorExit } from '../../hooks/useEditorExit';
import { createShowTabAction, type RootScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/metrics';

export function TemplatesScreen({ navigation }: RootScreenProps<'Templates'>) {
  const { t } = useTranslation();
  const { addTemplate } = useActions();
  const exit = useEditorExit(false);
  const templates = t('templates.plans', { returnObjects: true });
  const [selectedIndex, setSelectedIndex] = useState(0);
  const template = templates[selectedIndex] ?? templates[0];

  function addSelectedTemplate() {
    exit.submitAndExit(
      () => addTemplate(template),
      () => navigation.dispatch(createShowTabAction('Tree')),
    );
  }

  return (
    <ModalScreen
      title={t('templates.title')}
      closeLabel={t('common.cancel')}
      onClose={() => navigation.goBack()}
      footer={<Button icon="add" label={t('templates.add')} onPress={addSelectedTemplate} />}
    >
      <View role="radiogroup" style={styles.options}>
        {templates.map(({ title, area }, index) => (
          <TemplateOption
            key={title}
            title={title}
            area={area}
            isSelected={index === selectedIndex}
            onPress={() => setSelectedIndex(index)}
          />
        ))}
      </View>
      <TemplatePreview template={template} />
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginBottom: spacing.lg },
});
