export function getTextContent(node): string {
  return typeof node === 'string' ? node : node.children.map(getTextContent).join('');
}

/** Returns every text and accessibility text in `root`, those of hidden elements too. */
export function listRenderedTexts(root): string[] {
  return root
    .findAll(node => typeof node.type === 'string')
    .flatMap(node => [
      node.type === 'Text' && getTextContent(node),
      node.type === 'RNSVGTSpan' && node.props.content,
      node.props.accessibilityLabel,
      node.props['aria-label'],
      node.props.accessibilityHint,
      node.props.accessibilityValue?.text,
      node.props['aria-valuetext'],
    ])
    .filter(Boolean);
}
