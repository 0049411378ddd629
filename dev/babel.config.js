// The preview is compiled like the phone app.
module.exports = require('../babel.config')
