import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { ActivityIndicator, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Notice } from "../../components/Notice";
import { useLocalizer, useStores } from "../../state/AppContext";
import { COLORS } from "../../utils/theme";
import { PlanCard } from "./PlanCard";

/** The plans that the user can still buy, at the store's prices. `children` go right above the purchase button. */
export function PlanOffer({ currentPlan, isPurchasing, isDisabled, onPurchase, children }) {
  const { t } = useLocalizer();
  const { loadProducts, checkEntitlement } = useStores().entitlement.getState();
  const query = useQuery({ queryKey: ["storeProducts"], queryFn: loadProducts });
  const [selectedPlan, setSelectedPlan] = useState("lifetime");

  function retry() {
    query.refetch();
    checkEntitlement();
  }

  if (query.isPending) {
    return (
      <Card className="min-h-48 items-center justify-center gap-3">
        <ActivityIndicator color={COLORS.accent} />
        <AppText variant="caption">{t("premium.loadingPrices")}</AppText>
      </Card>
    );
  }
  if (!query.data) {
    return (
      <>
        {children}
        <Notice tone="warning" icon="cloud-offline" message={t("premium.pricesUnavailable")} />
        <Button label={t("common.retry")} icon="refresh" onPress={retry} />
      </>
    );
  }

  const products = query.data.filter(({ plan }) => plan !== currentPlan);
  const product = products.find(({ plan }) => plan === selectedPlan) ?? products[0];
  if (!product) {
    return children;
  }
  const price = product.displayPrice;
  return (
    <>
      {currentPlan === "none" && (
        <View role="radiogroup" aria-label={t("premium.choosePlan")} className="flex-row flex-wrap gap-2.5">
          {products.map((item) => (
            <PlanCard
              key={item.id}
              product={item}
              isSelected={item === product}
              isDisabled={isPurchasing || isDisabled}
              onPress={() => setSelectedPlan(item.plan)}
            />
          ))}
        </View>
      )}
      {children}
      <Button
        label={t(`premium.plans.${product.plan}.buy`, { price })}
        variant={currentPlan === "none" ? "primary" : "tinted"}
        isBusy={isPurchasing}
        isDisabled={isDisabled}
        onPress={() => onPurchase(product.id)}
      />
      <AppText variant="caption" className="text-center">
        {t(`premium.plans.${product.plan}.terms`, { price })}
      </AppText>
    </>
  );
}
