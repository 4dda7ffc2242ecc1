// A store registers itself when its module is evaluated. All load at launch, so that a sign-out also clears
// the stores of screens that have not been loaded.
import './calculator';
import './cart';
import './codeRequest';
import './elevation';
import './lookupDrafts';
import './nameplatePhoto';
import './pendingPickups';
import './preferences';
import './readings';
import './readPromotions';
import './recentLookups';
import './recentRefrigerants';
import './savedDocuments';
import './seenOrderAlerts';
import './session';
import './vehicle';
