import {
  BinaryOperationNode,
  OperatorNode,
  PostgresQueryCompiler,
  PrimitiveValueListNode,
  SqliteQueryCompiler,
} from 'kysely';

/*
 * These compilers bind the list of `where(column, 'in', list)` as one parameter. It may then be of
 * any length, empty included, and the statement is the same each time.
 */

function listOf({ operator, rightOperand }: BinaryOperationNode): readonly unknown[] | undefined {
  const isIn = OperatorNode.is(operator) && operator.operator === 'in';
  return isIn && PrimitiveValueListNode.is(rightOperand) ? rightOperand.values : undefined;
}

export class SqliteListCompiler extends SqliteQueryCompiler {
  protected override visitBinaryOperation(node: BinaryOperationNode): void {
    const list = listOf(node);
    if (!list) return super.visitBinaryOperation(node);
    this.visitNode(node.leftOperand);
    this.append(' in (select value from json_each(');
    this.appendValue(JSON.stringify(list));
    this.append('))');
  }
}

export class PostgresListCompiler extends PostgresQueryCompiler {
  protected override visitBinaryOperation(node: BinaryOperationNode): void {
    const list = listOf(node);
    if (!list) return super.visitBinaryOperation(node);
    this.visitNode(node.leftOperand);
    this.append(' = any(');
    this.appendValue(list);
    this.append(')');
  }
}
