import { setStringAsync } from 'expo-clipboard';
import { type ReactElement, useEffect, useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { TEST_LOGINS } from '../sampleData/testLogins';
import { SIGN_IN_CODE_PATH, type SignInCode } from '../signInCode';

const POLL_INTERVAL_MS = 1500;

function useSignInCode(serverOrigin: string): SignInCode | null {
  const [signInCode, setSignInCode] = useState<SignInCode | null>(null);
  useEffect(() => {
    const timer = setInterval(() => {
      fetch(`${serverOrigin}${SIGN_IN_CODE_PATH}`)
        .then((response) => response.json())
        .then(setSignInCode, () => setSignInCode(null));
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [serverOrigin]);
  return signInCode;
}

function CopyRow({
  value,
  caption,
  onCopy,
}: {
  value: string;
  caption: string;
  onCopy(): void;
}): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={`Copy ${value}`}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      onPress={() => void setStringAsync(value).then(onCopy)}
    >
      <Text style={styles.value}>{value}</Text>
      <Text style={styles.caption}>{caption}</Text>
    </Pressable>
  );
}

/** A tab in the right gutter that lists the test logins, and shows an emailed code until it is used or copied. */
export function SignInOverlay({ serverOrigin }: { serverOrigin: string }): ReactElement {
  const signInCode = useSignInCode(serverOrigin);
  const [isExpanded, setIsExpanded] = useState(false);
  const [copiedCode, setCopiedCode] = useState<string>();

  if (signInCode && signInCode.code !== copiedCode) {
    const { code, email } = signInCode;
    return (
      <View style={styles.overlay}>
        <CopyRow
          value={code}
          caption={`Emailed to ${email}. Tap to copy.`}
          onCopy={() => setCopiedCode(code)}
        />
      </View>
    );
  }
  return (
    <View style={styles.overlay}>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        style={styles.tab}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Text style={[styles.caption, styles.tabLabel]}>{isExpanded ? 'Close' : 'Test logins'}</Text>
      </Pressable>
      {isExpanded && (
        <View>
          {Object.values(TEST_LOGINS).map(({ email, description }) => (
            <CopyRow key={email} value={email} caption={description} onCopy={() => setIsExpanded(false)} />
          ))}
          <Text style={[styles.caption, styles.row]}>Tap to copy. All data here is sample data.</Text>
        </View>
      )}
    </View>
  );
}

// Purple is not in the app's palette, so the overlay is never taken for part of the app.
const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: '48%',
    right: 0,
    flexDirection: 'row',
    backgroundColor: '#4C1D95',
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
  },
  tab: { width: 16, minHeight: 88, alignItems: 'center', justifyContent: 'center' },
  tabLabel: { width: 88, textAlign: 'center', transform: [{ rotate: '-90deg' }] },
  row: { paddingHorizontal: 12, paddingVertical: 8 },
  pressed: { opacity: 0.7 },
  value: { color: '#FFFFFF', fontSize: 17, fontWeight: '700' },
  caption: { color: '#DDD6FE', fontSize: 12 },
});
