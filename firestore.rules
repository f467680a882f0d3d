rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {

    // ---- Sessions (functions/sessions/sessionStatus.js applies the same conditions) ----

    function getAccount() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function isSessionAccepted(account) {
      return account.deletionRequestedAt == null
        && request.auth.token.auth_time * 1000 >= account.sessionsValidAfter
        && (!account.twoFactorEnabled
          || request.auth.token.get('secondFactorVerified', false) == true);
    }

    function hasValidSession() {
      return request.auth != null && isSessionAccepted(getAccount());
    }

    function isOwner(userId) {
      return request.auth != null && request.auth.uid == userId && hasValidSession();
    }

    function isFutureTime(timeMs) {
      return timeMs != null && timeMs > request.time.toMillis();
    }

    function hasUnexpiredPlan() {
      return isFutureTime(getAccount().trialEndsAt) || isFutureTime(getAccount().premiumEndsAt);
    }

    // ---- Fields (core/items/fieldValidators.js applies the same limits) ----

    function hasExactKeys(data, keys) {
      return data.keys().hasOnly(keys) && data.size() == keys.size();
    }

    function isNumberInRange(value, minimum, maximum) {
      return value is number && value >= minimum && value <= maximum;
    }

    function isPositiveNumber(value, maximum) {
      return value is number && value > 0 && value <= maximum;
    }

    function isOptionalText(value, maximumLength) {
      return value == null || (value is string && value.size() <= maximumLength);
    }

    function isRecordId(value) {
      return value.matches('^[A-Za-z0-9][A-Za-z0-9_-]{0,127}$');
    }

    // UTC+14 is the earliest time zone.
    function isPastOrCurrentDate(date) {
      return date.matches('^(19|2[0-9])[0-9]{2}-[0-9]{2}-[0-9]{2}$')
        && timestamp.date(int(date[0:4]), int(date[5:7]), int(date[8:10]))
          <= request.time + duration.value(14, 'h');
    }

    // The five-minute bound stops a device with a fast clock from winning every later conflict.
    function hasValidSyncTimes(data) {
      return data.syncedAt == request.time
        && isNumberInRange(data.updatedAt, 0, request.time.toMillis() + 300000);
    }

    function hasValidCurrency(currency, unitsPerEur, date) {
      return (currency == 'EUR' && unitsPerEur == 1)
        || (currency == 'USD' && isNumberInRange(unitsPerEur, 0.1, 10))
        || (currency == 'ITL' && unitsPerEur == 1936.27 && date <= '2002-02-28');
    }

    function getChangedKeys() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    match /prices/latest {
      allow get: if hasValidSession();
    }

    match /priceHistory/{bucketId} {
      allow read: if hasValidSession();
    }

    match /users/{userId} {
      allow get: if isOwner(userId);

      // ---- Counter invariants: each side of a linked write checks the other with getAfter ----

      function getRecordPath(collectionName, recordId) {
        return /databases/$(database)/documents/users/$(userId)/$(collectionName)/$(recordId);
      }

      function getActiveCount(item) {
        return item.deletedAt == null && item.quantityRemaining > 0 ? 1 : 0;
      }

      function getQuantitySold(item) {
        return item.quantity - item.quantityRemaining;
      }

      function getEffectiveQuantity(sale) {
        return sale.deletedAt == null ? sale.quantity : 0;
      }

      match /itemCounter/current {
        function getActiveCountChange(itemPath) {
          return getActiveCount(getAfter(itemPath).data)
            - (exists(itemPath) ? getActiveCount(get(itemPath).data) : 0);
        }

        function isLinkedToItem(counter) {
          let countChange = counter.activeItemCount - resource.data.activeItemCount;
          return countChange != 0
            && countChange == getActiveCountChange(getRecordPath('items', counter.lastItemId));
        }

        allow get: if isOwner(userId);
        allow update: if isOwner(userId)
          && hasExactKeys(request.resource.data, ['activeItemCount', 'lastItemId'])
          && isLinkedToItem(request.resource.data);
      }

      match /items/{itemId} {
        function isValidItem(item) {
          return hasExactKeys(item, [
              'id', 'userId', 'typeId', 'name', 'grossWeightGrams', 'purity', 'fineGoldGrams',
              'quantity', 'quantityRemaining', 'purchaseDate', 'unitPrice', 'totalFees', 'currency',
              'currencyUnitsPerEur', 'origin', 'seller', 'invoiceNumber', 'storageLocation', 'notes',
              'photoId', 'documentId', 'lastSaleId', 'importBatchId', 'inProfit',
              'breakEvenEurPerGram', 'createdAt', 'updatedAt', 'deletedAt', 'syncedAt'
            ])
            && item.typeId.matches('^[a-z0-9_]{1,40}$')
            && item.name is string && isNumberInRange(item.name.size(), 1, 200)
            && isPositiveNumber(item.grossWeightGrams, 100000)
            && isPositiveNumber(item.fineGoldGrams, 100000)
            && isPositiveNumber(item.purity, 1)
            && item.quantity is int && isPositiveNumber(item.quantity, 1000000)
            && item.quantityRemaining >= 0
            && isPastOrCurrentDate(item.purchaseDate)
            && item.origin in ['purchase', 'inheritance', 'gift']
            && (item.unitPrice == null
              ? item.origin != 'purchase'
              : isPositiveNumber(item.unitPrice, 100000000000))
            && isNumberInRange(item.totalFees, 0, 100000000000)
            && hasValidCurrency(item.currency, item.currencyUnitsPerEur, item.purchaseDate)
            && isOptionalText(item.seller, 200)
            && isOptionalText(item.invoiceNumber, 200)
            && isOptionalText(item.storageLocation, 200)
            && isOptionalText(item.notes, 2000)
            && isOptionalText(item.photoId, 128)
            && isOptionalText(item.documentId, 128)
            && hasValidSyncTimes(item);
        }

        function isLinkedToCounter(countChange) {
          let counterPath = getRecordPath('itemCounter', 'current');
          return countChange == 0
            || (getAfter(counterPath).data.lastItemId == itemId
              && getAfter(counterPath).data.activeItemCount
                == get(counterPath).data.activeItemCount + countChange);
        }

        function isLinkedToSale(salePath, soldChange) {
          return getAfter(salePath).data.itemId == itemId
            && soldChange == getEffectiveQuantity(getAfter(salePath).data)
              - (exists(salePath) ? getEffectiveQuantity(get(salePath).data) : 0);
        }

        function isValidCreation(item) {
          return isRecordId(itemId) && item.id == itemId && item.userId == userId
            && item.createdAt == item.updatedAt
            && item.quantityRemaining == item.quantity
            && [item.deletedAt, item.lastSaleId, item.importBatchId, item.inProfit,
              item.breakEvenEurPerGram].hasOnly([null])
            && isLinkedToCounter(1)
            && (getAfter(getRecordPath('itemCounter', 'current')).data.activeItemCount <= 20
              || hasUnexpiredPlan());
        }

        // Only the price job sets the profit state. A client clears it when its inputs change.
        function hasValidProfitState(item, countChange) {
          return (item.inProfit == null && item.breakEvenEurPerGram == null)
            || (countChange == 0 && !getChangedKeys().hasAny([
              'inProfit', 'breakEvenEurPerGram', 'typeId', 'fineGoldGrams', 'quantity', 'unitPrice',
              'totalFees', 'currencyUnitsPerEur'
            ]));
        }

        function isValidUpdate(previousItem, item) {
          let countChange = getActiveCount(item) - getActiveCount(previousItem);
          let soldChange = getQuantitySold(item) - getQuantitySold(previousItem);
          return previousItem.deletedAt == null
            && !getChangedKeys().hasAny(['id', 'userId', 'createdAt', 'importBatchId'])
            && item.updatedAt >= previousItem.updatedAt
            && (item.deletedAt == null
              || (item.deletedAt == item.updatedAt && item.deletedAt > 0 && getQuantitySold(item) == 0))
            && hasValidProfitState(item, countChange)
            && isLinkedToCounter(countChange)
            && (soldChange == 0
              ? item.lastSaleId == previousItem.lastSaleId
              : isLinkedToSale(getRecordPath('sales', item.lastSaleId), soldChange));
        }

        allow read: if isOwner(userId);
        allow create: if isOwner(userId)
          && isValidCreation(request.resource.data)
          && isValidItem(request.resource.data);
        allow update: if isOwner(userId)
          && isValidUpdate(resource.data, request.resource.data)
          && isValidItem(request.resource.data);
      }

      match /sales/{saleId} {
        function isLinkedToItem(itemPath, soldChange) {
          return getAfter(itemPath).data.lastSaleId == saleId
            && getQuantitySold(getAfter(itemPath).data)
              == getQuantitySold(get(itemPath).data) + soldChange;
        }

        function isValidCreation(sale) {
          let itemPath = getRecordPath('items', sale.itemId);
          return hasExactKeys(sale, [
              'id', 'userId', 'itemId', 'quantity', 'date', 'proceeds', 'currency',
              'currencyUnitsPerEur', 'buyer', 'updatedAt', 'deletedAt', 'syncedAt'
            ])
            && isRecordId(saleId) && sale.id == saleId && sale.userId == userId
            && sale.deletedAt == null
            && sale.quantity is int && sale.quantity >= 1
            && isPastOrCurrentDate(sale.date)
            && sale.date >= getAfter(itemPath).data.purchaseDate
            && isNumberInRange(sale.proceeds, 0, 100000000000)
            && hasValidCurrency(sale.currency, sale.currencyUnitsPerEur, sale.date)
            && isOptionalText(sale.buyer, 200)
            && hasValidSyncTimes(sale)
            && isLinkedToItem(itemPath, sale.quantity);
        }

        function isValidDeletion(sale) {
          return resource.data.deletedAt == null
            && getChangedKeys().hasOnly(['deletedAt', 'updatedAt', 'syncedAt'])
            && sale.deletedAt == sale.updatedAt && sale.deletedAt > 0
            && hasValidSyncTimes(sale)
            && isLinkedToItem(getRecordPath('items', sale.itemId), -sale.quantity);
        }

        allow read: if isOwner(userId);
        allow create: if isOwner(userId) && isValidCreation(request.resource.data);
        allow update: if isOwner(userId) && isValidDeletion(request.resource.data);
      }

      match /settings/current {
        function isSpread(value) {
          return value is number && value >= 0 && value <= 50;
        }

        function isSpreadMap(spreads) {
          return spreads.keys().hasOnly([
              'sovereign', 'marengo', 'krugerrand', 'maple_leaf', 'american_eagle', 'other_coin',
              'bar', 'custom'
            ])
            && isSpread(spreads.get('sovereign', 0)) && isSpread(spreads.get('marengo', 0))
            && isSpread(spreads.get('krugerrand', 0)) && isSpread(spreads.get('maple_leaf', 0))
            && isSpread(spreads.get('american_eagle', 0)) && isSpread(spreads.get('other_coin', 0))
            && isSpread(spreads.get('bar', 0)) && isSpread(spreads.get('custom', 0));
        }

        function isTimeOfDay(value) {
          return value.matches('^([01][0-9]|2[0-3]):[0-5][0-9]$');
        }

        function isValidSettings(settings) {
          return hasExactKeys(settings, [
              'defaultBuySpreadPct', 'defaultSellSpreadPct', 'buySpreadPctByGroup',
              'sellSpreadPctByGroup', 'currency', 'language', 'timezone', 'quietStart', 'quietEnd',
              'profitNoticeEnabled', 'updatedAt', 'syncedAt'
            ])
            && isSpread(settings.defaultBuySpreadPct) && isSpread(settings.defaultSellSpreadPct)
            && isSpreadMap(settings.buySpreadPctByGroup)
            && isSpreadMap(settings.sellSpreadPctByGroup)
            && settings.currency in ['EUR', 'USD']
            && settings.language in ['en', 'it']
            && settings.timezone.matches('^[A-Za-z0-9_+/-]{1,64}$')
            && (settings.quietStart == null
              ? settings.quietEnd == null
              : isTimeOfDay(settings.quietStart) && isTimeOfDay(settings.quietEnd))
            && settings.profitNoticeEnabled is bool
            && hasValidSyncTimes(settings);
        }

        allow get: if isOwner(userId);
        allow update: if isOwner(userId)
          && request.resource.data.updatedAt >= resource.data.updatedAt
          && isValidSettings(request.resource.data);
      }

      match /snapshots/{date} {
        function isValidSnapshot(snapshot) {
          return hasExactKeys(snapshot, [
              'date', 'marketValueCents', 'saleValueCents', 'costCents', 'syncedAt'
            ])
            && snapshot.date == date && isPastOrCurrentDate(date)
            && snapshot.marketValueCents is int && snapshot.marketValueCents >= 0
            && snapshot.saleValueCents is int && snapshot.saleValueCents >= 0
            && snapshot.costCents is int && snapshot.costCents >= 0
            && snapshot.syncedAt == request.time;
        }

        allow read: if isOwner(userId);
        allow create, update: if isOwner(userId) && isValidSnapshot(request.resource.data);
      }

      // ---- Written only by the server ----

      match /priceAlerts/{alertId} {
        allow read: if isOwner(userId);
      }

      match /importBatches/{batchId} {
        allow read: if isOwner(userId);
      }

      match /attachments/{attachmentId} {
        allow read: if isOwner(userId);
      }

      match /devices/{deviceId} {
        allow read: if isOwner(userId);
      }

      match /notifications/{notificationId} {
        allow read: if isOwner(userId);
      }
    }
  }
}
