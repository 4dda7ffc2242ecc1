import { type ImportMapping, mappingNameSchema } from '@coilside/domain/admin';
import { type Command, InvalidArgumentError, Option } from 'commander';
import type { AdminContext } from '../controllers/admin/context';
import { listMappings, loadMapping, removeMapping } from '../controllers/admin/mappings';
import type { ImportKind } from '../importers/kinds';
import { createAction } from './adminContext';
import { createArgumentParser, KIND_ARGUMENT } from './arguments';
import { printLine, printTable } from './terminal';

export interface MappingFlags extends Pick<ImportMapping, 'encoding' | 'decimalMark'> {
  map?: Record<string, string[]>;
  set?: Record<string, string>;
  sheet?: string;
  mapping?: string;
}

export const parseMappingName = createArgumentParser(mappingNameSchema);

function parseMapOption(text: string, columnMap: MappingFlags['map'] = {}): MappingFlags['map'] {
  const [, header, column = ''] = /^(.+)=([^=]*)$/s.exec(text)?.map((part) => part.trim()) ?? [];
  if (!header) throw new InvalidArgumentError('It must look like "Item #=part_no".');
  return { ...columnMap, [header]: [...(columnMap[header] ?? []), column] };
}

function parseSetOption(text: string, constants: MappingFlags['set']): MappingFlags['set'] {
  const [, column, value = ''] = /^([^=]+)=(.*)$/s.exec(text)?.map((part) => part.trim()) ?? [];
  if (!column) throw new InvalidArgumentError('It must look like "brand=Copeland".');
  return { ...constants, [column]: value };
}

export function addMappingOptions(command: Command): Command {
  return command
    .option('--map <header=column>', 'read a header as a column; repeat it for each pair', parseMapOption)
    .option('--set <column=value>', 'give a column the same value in every row', parseSetOption)
    .option('--encoding <name>', 'the encoding of text without a byte order mark, such as windows-1252')
    .option('--sheet <name>', 'the worksheet to read')
    .addOption(
      new Option('--decimal-mark <mark>', 'decide what 1.234 and 1,234 mean').choices(['point', 'comma']),
    )
    .option('--mapping <name>', 'take the five options above from a saved mapping', parseMappingName);
}

export async function resolveMapping(
  context: AdminContext,
  kind: ImportKind,
  flags: MappingFlags,
): Promise<ImportMapping> {
  const { map: columnMap, set: constants, sheet: sheetName, encoding, decimalMark } = flags;
  const mapping = { columnMap, constants, sheetName, encoding, decimalMark };
  return flags.mapping ? loadMapping(context, kind, flags.mapping, mapping) : mapping;
}

function formatMappingOptions({
  columnMap = {},
  constants = {},
  encoding,
  sheetName,
  decimalMark,
}: ImportMapping): string {
  const options = [
    ...Object.entries(columnMap).flatMap(([header, names]) =>
      [names].flat().map((name) => ['map', `${header}=${name}`]),
    ),
    ...Object.entries(constants).map(([name, value]) => ['set', `${name}=${value}`]),
    ...Object.entries({ encoding, sheet: sheetName, 'decimal-mark': decimalMark }),
  ];
  return options.flatMap(([name, value]) => (value ? `--${name} ${JSON.stringify(value)}` : [])).join(' ');
}

export function addMappingCommands(program: Command): void {
  const mappings = program.command('mappings').description('list or delete saved import mappings');
  mappings
    .command('list')
    .description('list the saved mappings')
    .action(
      createAction(async (context) => {
        const savedMappings = await listMappings(context);
        printTable(
          ['Kind', 'Name', 'Options'],
          savedMappings.map(({ kind, name, mapping }) => [kind, name, formatMappingOptions(mapping)]),
        );
      }),
    );
  mappings
    .command('delete')
    .description('delete a saved mapping')
    .addArgument(KIND_ARGUMENT)
    .argument('<name>', 'its name', parseMappingName)
    .action(
      createAction(async (context, kind: ImportKind, name: string) => {
        await removeMapping(context, kind, name);
        printLine(`Deleted the mapping ${name}.`);
      }),
    );
}
