/** Adds Kotlin lines to a generated source file. `tag` lets a repeated prebuild replace them. */
const { CodeGenerator } = require('expo/config-plugins');

const CLASS_BODY = { anchor: /^class /, indentation: '  ' };
const ON_CREATE_BODY = { anchor: /super\.onCreate\(/, indentation: '    ' };

function insertKotlin(sourceFile, { tag, location, lines }) {
  sourceFile.contents = CodeGenerator.mergeContents({
    src: sourceFile.contents,
    newSrc: lines.map((line) => location.indentation + line).join('\n'),
    tag,
    anchor: location.anchor,
    offset: 1,
    comment: `${location.indentation}//`,
  }).contents;
}

module.exports = { CLASS_BODY, ON_CREATE_BODY, insertKotlin };
