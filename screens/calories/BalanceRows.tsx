import { t } from '@lingui/core/macro';
import Bean from 'lucide-react-native/icons/bean';
import Droplet from 'lucide-react-native/icons/droplet';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import {
  getFatShare,
  getProteinShare,
  MIN_FAT_SHARE,
  MIN_PROTEIN_SHARE,
  type Nutrients,
} from '../../domain/nutrition/nutrients';
import { formatPercent } from '../../i18n/numbers';

const getRows = () => [
  {
    icon: Bean,
    getShare: getProteinShare,
    minShare: MIN_PROTEIN_SHARE,
    enoughTitle: t`Enough protein`,
    lowTitle: t`Low on protein`,
    advice: t`Beans, lentils and canned fish add it.`,
  },
  {
    icon: Droplet,
    getShare: getFatShare,
    minShare: MIN_FAT_SHARE,
    enoughTitle: t`Enough fat`,
    lowTitle: t`Low on fat`,
    advice: t`Oil, nuts and peanut butter add it.`,
  },
];

export function BalanceRows({ nutrients }: { nutrients: Nutrients }) {
  return (
    <RowGroup>
      {getRows().map(
        ({ icon, getShare, minShare, enoughTitle, lowTitle, advice }) => {
          const share = getShare(nutrients);
          const isEnough = share >= minShare;
          const figures = t`${{ percent: formatPercent(share) }} of the calories. Aim for ${{ minimumPercent: formatPercent(minShare) }} or more.`;
          return (
            <ListRow
              key={enoughTitle}
              accessible
              leading={
                <IconTile icon={icon} tone={isEnough ? 'primary' : 'warning'} />
              }
              title={isEnough ? enoughTitle : lowTitle}
              caption={isEnough ? figures : `${figures} ${advice}`}
            />
          );
        },
      )}
    </RowGroup>
  );
}
