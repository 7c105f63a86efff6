// The real decoder. It ships only as an ES module, which Node's own require can load and Jest's cannot.
module.exports = process.getBuiltinModule('module').createRequire(module.filename)('mpg123-decoder');
