import { useStore } from "zustand";
import { deriveEntitlement } from "../../src/utils/premium/entitlement";
import { storeAccount } from "../fakeBilling";
import { createAccountActions } from "../simulatedStore";

const { approvePendingPurchase, expireSubscription, resetPurchases } = createAccountActions(storeAccount);

/** Changes the simulated store account, as the store or its owner would outside the app. */
export function StorePanel() {
  const purchases = useStore(storeAccount, (state) => state.purchases);
  const { plan, hasSubscription, hasPendingPurchase } = deriveEntitlement(purchases);
  return (
    <>
      <p>{`Plan in the store account: ${plan}`}</p>
      <button disabled={!hasPendingPurchase} onClick={approvePendingPurchase}>
        Approve the pending purchase
      </button>
      <button disabled={!hasSubscription} onClick={expireSubscription}>
        Expire the subscription
      </button>
      <button disabled={purchases.length === 0} onClick={resetPurchases}>
        Reset purchases
      </button>
    </>
  );
}
