import { spawnSync } from 'node:child_process';

test('lint refuses what only a browser honours on text', () => {
  const input = `import { StyleSheet, Text, View } from 'react-native';
    const styles = StyleSheet.create({ through: { pointerEvents: 'none' }, plain: { flex: 1 } });
    export const A = () => <Text pointerEvents="none" />;
    export const B = () => <Text style={{ pointerEvents: 'none' }} />;
    export const C = () => <Text style={[styles.plain, styles.through]} />;
    export const D = () => <Text aria-live="polite" />;
    export const E = () => <View style={styles.through}><Text style={styles.plain} /></View>;`;
  const { stdout } = spawnSync('npx eslint --stdin --stdin-filename src/components/Txt.js --format json', {
    input,
    shell: true,
  });
  expect(JSON.parse(stdout)[0].messages.map(({ line }) => line)).toEqual([3, 4, 5, 6]);
});
