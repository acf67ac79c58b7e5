module.exports = {
  arrowParens: 'avoid',
  bracketSameLine: true,
  printWidth: 100,
  semi: false,
  singleQuote: true,
  trailingComma: 'all',
}
