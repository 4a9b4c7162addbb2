import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Icon, ListRow, Sheet, SheetRow } from "../../components";
import { LANGUAGE_NAMES, LANGUAGES, useLanguage } from "../../i18n";
import { useServices } from "../../platform/ServicesProvider";
import { selectLanguage } from "../../preferences/language";

export function LanguageRow(): ReactElement {
  const { t } = useTranslation("settings");
  const services = useServices();
  const currentLanguage = useLanguage();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <ListRow
        chevron
        icon="globe-outline"
        title={t("language")}
        value={LANGUAGE_NAMES[currentLanguage]}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t("language")}
      >
        {LANGUAGES.map((language) => {
          const isCurrent = language === currentLanguage;
          return (
            <SheetRow
              key={language}
              role="radio"
              aria-checked={isCurrent}
              accessibilityLanguage={language}
              title={LANGUAGE_NAMES[language]}
              selected={isCurrent}
              trailing={isCurrent && <Icon name="checkmark" color="primary" />}
              onPress={() => {
                selectLanguage(services, language);
                setIsSheetVisible(false);
              }}
            />
          );
        })}
      </Sheet>
    </>
  );
}
