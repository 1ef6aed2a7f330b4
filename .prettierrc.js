module.exports = {
  arrowParens: "avoid",
  trailingComma: "all",
  printWidth: 100,
};
