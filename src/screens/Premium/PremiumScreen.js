import { LinearGradient } from "expo-linear-gradient";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { FocusedStatusBar } from "../../components/FocusedStatusBar";
import { IconButton } from "../../components/IconButton";
import { Notice } from "../../components/Notice";
import { TapTarget } from "../../components/TapTarget";
import { TopBar } from "../../components/TopBar";
import { useLocalizer, useStores } from "../../state/AppContext";
import { ACCENT_GRADIENT, COLORS } from "../../utils/theme";
import { ActivePlanCard } from "./ActivePlanCard";
import { BenefitList } from "./BenefitList";
import { PlanOffer } from "./PlanOffer";
import { PremiumHeading } from "./PremiumHeading";
import { usePurchaseFlow } from "./usePurchaseFlow";

const GRADIENT_HEIGHT = 260;

function LegalLink({ page, navigation }) {
  const { t } = useLocalizer();
  return (
    <TapTarget
      role="link"
      className="min-h-touch justify-center px-3"
      onPress={() => navigation.navigate("Legal", { page })}
    >
      <AppText variant="caption" className="underline">
        {t(`legal.${page}.link`)}
      </AppText>
    </TapTarget>
  );
}

export function PremiumScreen({ navigation }) {
  const { t } = useLocalizer();
  const insets = useSafeAreaInsets();
  const entitlement = useStore(useStores().entitlement);
  const { premium, plan, hasPendingPurchase, hasCheckFailed } = entitlement;
  const { purchaseProduct, restorePurchases, isPurchasing, isRestoring, notice } = usePurchaseFlow();
  const canUpgrade = !premium || (plan === "monthly" && !hasCheckFailed);

  const notices = (
    <>
      {hasPendingPurchase && <Notice tone="warning" icon="time" message={t("premium.outcomes.pending")} />}
      {notice && <Notice {...notice} />}
    </>
  );

  return (
    <View className="flex-1 bg-background">
      <FocusedStatusBar style="light" />
      <LinearGradient
        colors={ACCENT_GRADIENT}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0.8 }}
        style={{ position: "absolute", width: "100%", height: insets.top + GRADIENT_HEIGHT }}
      />
      <TopBar
        leading={
          <IconButton
            icon="close"
            variant="floating"
            color={COLORS.ink}
            label={t("common.close")}
            onPress={navigation.goBack}
          />
        }
      />
      {/* A new plan starts again at the top, where its status is. */}
      <ScrollView key={plan} contentContainerClassName="grow" bounces={false}>
        <PremiumHeading />
        <View className="grow rounded-t-panel bg-background" style={{ paddingBottom: insets.bottom }}>
          <View className="w-full max-w-content grow gap-5 self-center px-5 pt-5">
            {premium && <ActivePlanCard entitlement={entitlement} />}
            <BenefitList />
            <View className="gap-3">
              {canUpgrade ? (
                <PlanOffer
                  currentPlan={plan}
                  isPurchasing={isPurchasing}
                  isDisabled={isRestoring}
                  onPurchase={purchaseProduct}
                >
                  {notices}
                </PlanOffer>
              ) : (
                notices
              )}
              <View className="-mt-2">
                {plan !== "lifetime" && (
                  <Button
                    variant="plain"
                    label={t("premium.restore")}
                    isBusy={isRestoring}
                    isDisabled={isPurchasing}
                    onPress={restorePurchases}
                  />
                )}
                {!premium && (
                  <AppText variant="caption" className="text-center">
                    {t("premium.status.free")}
                  </AppText>
                )}
                <View className="flex-row flex-wrap justify-center">
                  <LegalLink page="terms" navigation={navigation} />
                  <LegalLink page="privacy" navigation={navigation} />
                </View>
              </View>
            </View>
          </View>
        </View>
      </ScrollView>
    </View>
  );
}
