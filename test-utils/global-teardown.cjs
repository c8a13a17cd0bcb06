module.exports = require('../dev/test-stack.cjs').stopTestStack;
