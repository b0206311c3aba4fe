const TEXT_ELEMENT = 'JSXOpeningElement[name.name=/^(Text|Txt|ErrorText|Icon)$/]';

/** An ESLint rule. It follows `styles.name` into the file's own style sheet. */
module.exports = {
  meta: { messages: { ignored: 'Android ignores pointerEvents on text. Put it on a View round the text.' } },
  create(context) {
    const report = (node) => context.report({ node, messageId: 'ignored' });
    const stylesOnText = [];
    const stylesWithIt = new Set();
    return {
      [`${TEXT_ELEMENT} :matches(JSXAttribute[name.name="pointerEvents"], Property[key.name="pointerEvents"])`]: report,
      [`${TEXT_ELEMENT} > JSXAttribute[name.name="style"] MemberExpression`]: (node) => stylesOnText.push(node),
      'Property:has(Property[key.name="pointerEvents"])': ({ key }) => stylesWithIt.add(key.name),
      'Program:exit': () => stylesOnText.filter(({ property }) => stylesWithIt.has(property.name)).forEach(report),
    };
  },
};
