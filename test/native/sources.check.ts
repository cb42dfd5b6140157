import { basename } from 'node:path';
import { codegenConfig } from '../../package.json';
import { BUILT, captures, parser, read, sourceFiles } from './files';

const KOTLIN = 'android/app/src/main/java/app/bartizan';
// Gradle gives codegen our package's name. The command line always takes this one.
const JAVA_SPECS = `${BUILT}/codegen/android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs`;
const HEADER = `${codegenConfig.name}/${codegenConfig.name}.h`;
const IOS_SPECS = `${BUILT}/codegen/build/generated/ios/ReactCodegen`;
const KOTLIN_TYPES = { boolean: 'Boolean', double: 'Double' };

const oneLine = text => text.replace(/\s+/g, ' ');

/** The Kotlin declaration that overrides each abstract method of a Java class. */
function overridesFor(java) {
  const typeOf = type => KOTLIN_TYPES[type] ?? type;
  return [...java.matchAll(/public abstract (\w+) (\w+)\((.*)\);/g)].map(
    ([, result, method, parameters]) => {
      const list = parameters.replace(
        /(\w+) (\w+)/g,
        (_, type, name) => `${name}: ${typeOf(type)}`,
      );
      const end = result === 'void' ? ' {' : `: ${typeOf(result)}`;
      return `override fun ${method}(${list})${end}`;
    },
  );
}

describe.each(
  sourceFiles(codegenConfig.jsSrcsDir).map(file => basename(file, '.ts')),
)('%s', spec => {
  const java = read(`${JAVA_SPECS}/${spec}Spec.java`);
  const [name] = captures(java, /NAME = "(\w+)"/g);
  const overrides = overridesFor(java);

  test('the Kotlin module has every generated method, and is registered', () => {
    const [type] = captures(
      read(`${KOTLIN}/BartizanPackage.kt`),
      RegExp(`${spec}Spec.NAME to ::(\\w+)`, 'g'),
    );
    const source = oneLine(read(`${KOTLIN}/${type}.kt`));

    expect(overrides).not.toEqual([]);
    expect(overrides.filter(method => !source.includes(method))).toEqual([]);
    expect(source).toContain(
      `import ${codegenConfig.android.javaPackageName}.${spec}Spec `,
    );
    expect(read(`${KOTLIN}/MainApplication.kt`)).toContain('BartizanPackage()');
  });

  test('the Objective-C module has every generated method, and is registered', () => {
    const [type] = captures(
      read(`${IOS_SPECS}/RCTModuleProviders.mm`),
      RegExp(`@"${name}": @"(\\w+)"`, 'g'),
    );
    const [protocol] = captures(
      oneLine(read(`${IOS_SPECS}/${HEADER}`)),
      RegExp(`@protocol ${spec}Spec (.*?)@end`, 'g'),
    );
    const methods = captures(protocol, /(- .*?);/g);
    const source = oneLine(read(sourceFiles(`ios/*/${type}.mm`)[0]));
    const needed = [
      ...methods.map(method => `${method} {`),
      `#import <${HEADER}>`,
      `@interface ${type} : NSObject <${spec}Spec>`,
      `moduleName { return @"${name}"; }`,
      `make_shared<facebook::react::${spec}SpecJSI>`,
    ];

    expect(methods).toHaveLength(overrides.length);
    expect(needed.filter(part => !source.includes(part))).toEqual([]);
  });
});

describe('syntax', () => {
  const TreeSitter = parser('tree-sitter');
  // The grammar knows no C++, which only this last method of each module uses.
  const CPP_METHOD = /- \(std::shared_ptr.*(?=@end)/s;

  test.each(sourceFiles('ios/*.h', 'ios/*.m', 'ios/*.mm', 'ios/*.swift'))(
    '%s',
    file => {
      const reader = new TreeSitter();
      reader.setLanguage(
        parser(`tree-sitter-${file.endsWith('.swift') ? 'swift' : 'objc'}`),
      );
      const { rootNode } = reader.parse(read(file).replace(CPP_METHOD, ''));

      expect(rootNode.descendantsOfType('ERROR').map(e => e.text)).toEqual([]);
      expect(rootNode.hasError).toBe(false);
    },
  );
});
