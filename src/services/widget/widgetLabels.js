/** Returns the widget's texts in the language of `t`. The widget replaces each `%s`. */
export function buildWidgetLabels(t, valueKind) {
  const getTemplate = (key) => t(key, { text: '%s' });
  return {
    addItem: t('widget.labels.addItem'),
    hidden: t('widget.labels.hidden'),
    locked: t('widget.labels.locked'),
    signedOut: t('widget.labels.signedOut'),
    noPrice: t('widget.labels.noPrice'),
    chartTitle: t('widget.labels.chartTitle'),
    asOf: getTemplate('widget.labels.asOf'),
    spokenValue: getTemplate(`widget.labels.spokenValue.${valueKind}`),
    spokenGain: getTemplate('widget.labels.spokenGain'),
    spokenGramPrice: getTemplate('widget.labels.spokenGramPrice'),
    spokenOuncePrice: getTemplate('widget.labels.spokenOuncePrice'),
    spokenTime: getTemplate('widget.labels.spokenTime'),
    weekdays: t('widget.labels.weekdays').split(' '),
    months: t('widget.labels.months').split(' '),
  };
}
