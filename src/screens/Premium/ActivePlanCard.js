import { View } from "react-native";
import { Notice } from "../../components/Notice";
import { OptionRow } from "../../components/OptionRow";
import { useOverlays } from "../../components/overlays/useOverlays";
import { RowGroup } from "../../components/RowGroup";
import { useLocalizer, usePlatform } from "../../state/AppContext";

/** The status of a user who has Premium. */
export function ActivePlanCard({ entitlement }) {
  const { plan, expiresAt, hasSubscription, lastVerifiedAt, hasCheckFailed } = entitlement;
  const { billing } = usePlatform();
  const { showError } = useOverlays();
  const { t, formatDate, formatDateTime } = useLocalizer();
  const details = [
    expiresAt && t("premium.status.paidUntil", { date: formatDate(expiresAt) }),
    lastVerifiedAt && t("premium.status.lastChecked", { date: formatDateTime(lastVerifiedAt) }),
  ];
  return (
    <View className="gap-3">
      <RowGroup>
        <OptionRow
          icon="checkmark-circle"
          tint="green"
          title={t(plan === "lifetime" ? "premium.plans.lifetime.active" : "premium.plans.monthly.active")}
          subtitle={details.filter(Boolean).join("\n")}
        />
        {hasSubscription && (
          <OptionRow
            title={t("premium.manage")}
            onPress={() => billing.openSubscriptionManagement().catch(showError)}
          />
        )}
      </RowGroup>
      {plan === "lifetime" && hasSubscription && (
        <Notice tone="warning" message={t("premium.status.subscriptionRemains")} />
      )}
      {hasCheckFailed && <Notice icon="cloud-offline" message={t("premium.status.cached")} />}
    </View>
  );
}
