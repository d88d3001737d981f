/**
 * A worklet runs on another thread, with a copy of its closure. The preview and Jest run it
 * as an ordinary function, so they hide the defects that this module finds in the source.
 * It follows identifiers only, not the methods of a captured object.
 */
import ts from 'typescript';

/** The Babel plugin turns these hooks' callbacks into worklets without a directive. */
const WORKLET_HOOK = /^use(Animated\w+|DerivedValue|FrameCallback)$/;
/** It does the same for a gesture's callbacks, which runOnJS keeps on the JavaScript thread. */
const UI_THREAD_GESTURE_CALLBACK = /^Gesture\.(?!.*runOnJS\(true\)).*\.on\w+$/s;
const WORKLET_PACKAGE = /^'react-native-(reanimated|worklets)'$/;

function isWorklet(node: ts.Node): node is ts.FunctionLikeDeclaration {
  if (!ts.isFunctionLike(node) || !('body' in node) || !node.body) {
    return false;
  }
  const callee = ts.isCallExpression(node.parent) ? node.parent.expression.getText() : '';
  return (
    (ts.isBlock(node.body) && node.body.statements[0]?.getText() === "'worklet';") ||
    WORKLET_HOOK.test(callee) ||
    UI_THREAD_GESTURE_CALLBACK.test(callee)
  );
}

function findScope(node: ts.Node): ts.Node {
  return ts.findAncestor(node.parent, ts.isFunctionLike) ?? node.getSourceFile();
}

function isScheduledCallback(identifier: ts.Identifier): boolean {
  const { parent } = identifier;
  return ts.isCallExpression(parent) && parent.expression.getText() === 'scheduleOnRN';
}

function diagnoseReference(
  identifier: ts.Identifier,
  worklet: ts.Node,
  checker: ts.TypeChecker
): string | null {
  const symbol = ts.isShorthandPropertyAssignment(identifier.parent)
    ? checker.getShorthandAssignmentValueSymbol(identifier.parent)
    : checker.getSymbolAtLocation(identifier);
  const binding = symbol?.declarations?.[0];
  const isCaptured =
    symbol &&
    binding &&
    !ts.isTypeElement(binding) &&
    !ts.isObjectLiteralElement(binding) &&
    !ts.findAncestor(binding, (node) => node === worklet);
  if (!isCaptured) {
    return null;
  }
  if (ts.findAncestor(identifier, ts.isParameter)?.parent === worklet) {
    return 'is read in a default argument, before the closure is unpacked';
  }
  if (findScope(binding) === findScope(worklet) && binding.pos > worklet.pos) {
    return 'is captured before its definition';
  }

  const importDeclaration = ts.findAncestor(binding, ts.isImportDeclaration);
  const declaration = importDeclaration
    ? checker.getAliasedSymbol(symbol).valueDeclaration
    : binding;
  if (!declaration) {
    return WORKLET_PACKAGE.test(importDeclaration!.moduleSpecifier.getText())
      ? null
      : 'is imported from a package without worklets';
  }
  const value = ts.isVariableDeclaration(declaration)
    ? declaration.initializer
    : declaration;
  return ts.isFunctionLike(value) && !isWorklet(value) && !isScheduledCallback(identifier)
    ? 'is not a worklet'
    : null;
}

/** Returns one message per defect. `filePaths` must include the files that they import. */
export function findWorkletDefects(filePaths: string[]): string[] {
  const program = ts.createProgram(filePaths, {
    noLib: true,
    noResolve: true,
    types: [],
    jsx: ts.JsxEmit.Preserve,
  });
  const checker = program.getTypeChecker();
  const defects: string[] = [];

  function visitNode(node: ts.Node, worklet: ts.Node | null): void {
    if (worklet && ts.isIdentifier(node)) {
      const defect = diagnoseReference(node, worklet, checker);
      if (defect) {
        defects.push(`${node.getSourceFile().fileName}: ${node.text} ${defect}`);
      }
    } else if (!ts.isTypeNode(node)) {
      const enclosingWorklet = worklet ?? (isWorklet(node) ? node : null);
      node.forEachChild((child) => visitNode(child, enclosingWorklet));
    }
  }

  program.getSourceFiles().forEach((sourceFile) => visitNode(sourceFile, null));
  return defects;
}
