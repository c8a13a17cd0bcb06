module.exports = require('../dev/test-stack.cjs').startTestStack;
